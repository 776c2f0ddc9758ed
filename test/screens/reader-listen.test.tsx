import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { pressControl, runInApp } from '@/test/support/render-app';
import {
  FIRST_SENTENCE,
  renderReader,
  scrollArticle,
  SECOND_SENTENCE,
} from '@/test/support/render-reader';

async function startListening() {
  const { app } = await renderReader();
  await pressControl('Listen');
  return {
    speech: app.speech,
    getSpokenTexts: () => app.speech.utterances.map(({ text }) => text),
  };
}

it('reads sentence by sentence in the article’s language, and marks the current one', async () => {
  const { speech } = await startListening();

  await runInApp(speech.finishUtterance);

  expect(speech.utterances).toEqual([
    { text: FIRST_SENTENCE, rate: 1, language: 'en-GB' },
    { text: SECOND_SENTENCE, rate: 1, language: 'en-GB' },
  ]);
  expect(screen.getByText(SECOND_SENTENCE)).toHaveStyle({
    backgroundColor: COLORS.light.primaryContainer,
  });
});

it('starts at the paragraph at the top of the screen', async () => {
  const { app } = await renderReader();
  await scrollArticle(110, 2000);

  await pressControl('Listen');

  expect(app.speech.utterances).toMatchObject([{ text: 'It still does.' }]);
});

it('pauses by stopping, and resumes at the same sentence', async () => {
  const { speech, getSpokenTexts } = await startListening();

  await pressControl('Pause');
  expect(speech.isSpeaking()).toBe(false);
  await pressControl('Resume');

  expect(getSpokenTexts()).toEqual([FIRST_SENTENCE, FIRST_SENTENCE]);
});

it('skips between paragraphs', async () => {
  const { getSpokenTexts } = await startListening();

  await pressControl('Next paragraph');
  await pressControl('Previous paragraph');

  expect(getSpokenTexts()).toEqual([FIRST_SENTENCE, 'It still does.', FIRST_SENTENCE]);
});

it('changes speed at once', async () => {
  const { speech } = await startListening();

  await pressControl('Speed, 1×');
  await pressControl('1.5×', 'radio');

  expect(speech.utterances.at(-1)).toMatchObject({ text: FIRST_SENTENCE, rate: 1.5 });
});

it('closes the player after the last paragraph', async () => {
  await startListening();

  for (let count = 0; count < 3; count += 1) await pressControl('Next paragraph');

  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

it('stops when the user leaves', async () => {
  const { speech } = await startListening();

  await pressControl('Back');

  expect(speech.isSpeaking()).toBe(false);
});

it('pauses with a message if the speech engine fails', async () => {
  const { app } = await renderReader();
  jest.spyOn(app.speech, 'speakText').mockRejectedValue(new Error('No engine'));

  await pressControl('Listen');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read aloud/);
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
