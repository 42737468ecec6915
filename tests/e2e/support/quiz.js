import { getButton } from './locators.js';

const INITIAL_OPTION_COUNT = 2;

/** `name` starts with the option's letter, as in "B, Condensation". */
export function getOption(page, name) {
  return page.getByRole('radio', { name });
}

export async function submitAnswer(page, optionName) {
  await getOption(page, optionName).tap();
  await getButton(page, 'Submit answer').tap();
}

/** Fills the open composer, apart from the time limit. */
export async function fillQuiz(page, { question, options, correctIndex }) {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  for (const [index, text] of options.entries()) {
    if (index >= INITIAL_OPTION_COUNT) await getButton(page, 'Add option').tap();
    await page.getByRole('textbox', { name: 'Option' }).nth(index).fill(text);
  }
  await page.getByRole('radio').nth(correctIndex).tap();
}
