import { FRAGMENT_SHADER, VERTEX_SHADER } from './beautyShaders.js';

const SAMPLE_STEP_PIXELS = 2;
// One triangle that covers the viewport.
const VERTICES = new Float32Array([-1, -1, 3, -1, -1, 3]);

function createProgram(gl) {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ]) {
    const shader = gl.createShader(type);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`The shaders did not link: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

/** Draws video frames on `canvas`, at their own size. Throws where WebGL is unavailable. */
export function createFrameRenderer(canvas) {
  const gl = canvas.getContext('webgl', { alpha: false, antialias: false, depth: false });
  if (!gl) throw new Error('WebGL is unavailable.');
  const program = createProgram(gl);
  gl.useProgram(program);

  const position = gl.getAttribLocation(program, 'position');
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, VERTICES, gl.STATIC_DRAW);
  gl.enableVertexAttribArray(position);
  gl.vertexAttribPointer(position, 2, gl.FLOAT, false, 0, 0);

  // WebGL 1 needs these for a texture whose size is not a power of two.
  gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);

  const stepUniform = gl.getUniformLocation(program, 'sampleStep');
  const beautyUniform = gl.getUniformLocation(program, 'isBeautyOn');

  return {
    draw(video, { isBeautyOn }) {
      // The size changes when the device rotates or the camera switches.
      const { videoWidth: width, videoHeight: height } = video;
      if (canvas.width !== width || canvas.height !== height)
        Object.assign(canvas, { width, height });
      gl.viewport(0, 0, width, height);
      gl.uniform2f(stepUniform, SAMPLE_STEP_PIXELS / width, SAMPLE_STEP_PIXELS / height);
      gl.uniform1i(beautyUniform, Number(isBeautyOn));
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, video);
      gl.drawArrays(gl.TRIANGLES, 0, 3);
    },
  };
}
