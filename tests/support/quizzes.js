/** The input of `startQuiz`, with the longest time limit. */
export const WATER_QUIZ = {
  question: 'What is it called when water vapor turns into droplets?',
  options: ['Evaporation', 'Condensation', 'Precipitation', 'Runoff'],
  correctIndex: 1,
  limitSec: 600,
};

/** Text that a sanitizer, a fixed width or a left-to-right layout would damage. */
export const UNUSUAL_TEXT_QUIZ = {
  ...WATER_QUIZ,
  question: 'Which point fits x < 3 and y > 2? 🤔',
  options: [
    'x < 3 and y > 2',
    '<b>🌧️ ☀️ 👩🏽‍🏫</b>',
    'النقطة تقع في الربع الأول من المستوى، فوق الخط الأفقي.',
    'None of them, because the two inequalities describe regions of the plane that never overlap',
  ],
};
