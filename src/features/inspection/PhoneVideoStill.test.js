import { renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ServicesContext } from '../../context';
import PhoneVideoStill from './PhoneVideoStill';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test("takes a snapshot that includes Android's video surface and leaves no file", async () => {
  const stillRef = createRef();
  await renderAsync(
    <ServicesContext value={{ VideoView: View }}>
      <PhoneVideoStill ref={stillRef} source={{}} />
    </ServicesContext>
  );
  await stillRef.current.takePictureAsync();

  expect(captureRef.mock.calls[0][1]).toMatchObject({
    result: 'data-uri',
    handleGLSurfaceViewOnAndroid: true,
  });
});
