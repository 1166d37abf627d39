import '@/locales/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { ArticleBody } from './ArticleBody';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

function renderBody(markdown: string) {
  return render(<ArticleBody markdown={markdown} />);
}

it('opens an https link', async () => {
  await renderBody('See [the rules](https://rules.test/4).');

  await fireEvent.press(screen.getByRole('link', { name: 'the rules' }));

  expect(openURL).toHaveBeenCalledWith('https://rules.test/4');
});

it.each(['tel:110', 'kazeyomi://settings', 'javascript:run()', '/relative'])(
  'makes no link of %s',
  async (url) => {
    await renderBody(`[label](${url})`);

    expect(screen.getByText(/label/)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

it('shows HTML as text', async () => {
  await renderBody('<b>wind</b>');

  expect(screen.getByText('<b>wind</b>')).toBeOnTheScreen();
});

it('numbers a list from its first number', async () => {
  await renderBody('9. ninth\n9. tenth');

  expect(screen.getByText('10')).toBeOnTheScreen();
});

it('gives bullets to a list inside a numbered list', async () => {
  await renderBody('1. outer\n   - inner');

  expect(screen.getAllByText('•')).toHaveLength(1);
});

it('aligns a table cell as its column says', async () => {
  await renderBody('| Yards |\n| --: |\n| 385 |');

  expect(screen.getByText('385').parent).toHaveStyle({ textAlign: 'right' });
});

it('keeps a line break inside bold text', async () => {
  await renderBody('**first  \nsecond** third');

  expect(screen.getByText('first second third')).toBeOnTheScreen();
});

it('keeps the caption of an image that fails to load', async () => {
  await renderBody('![Sea breeze](https://api.test/1.webp)');

  await fireEvent(screen.getByTestId('figure-image'), 'error', { nativeEvent: { error: '' } });

  expect(screen.queryByTestId('figure-image')).toBeNull();
  expect(screen.getByText('Sea breeze')).toBeOnTheScreen();
});

it.each([
  ['風を読む。', 32],
  ['Read the wind.', 28],
])('sets %s with a line height of %i', async (text, lineHeight) => {
  await renderBody(text);

  expect(screen.root?.queryAll(({ type }) => type === 'Text')[0]).toHaveStyle({ lineHeight });
});
