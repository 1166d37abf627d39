import committedNotices from '../../assets/licences.json';
import { collectLicenceNotices, parseLicenceFile } from './licenceNotices';

it('matches the installed packages (otherwise run `npm run generate:licences`)', () => {
  expect(committedNotices).toEqual(collectLicenceNotices(process.cwd()));
});

it('lists transitive runtime dependencies', () => {
  expect(committedNotices.packages.map(({ name }) => name)).toContain('markdown-it');
});

it.each(['jest', '@expo/cli'])('omits %s, which does not ship', (toolName) => {
  expect(committedNotices.packages.map(({ name }) => name)).not.toContain(toolName);
});

it('separates the copyright line from the terms and unwraps their paragraphs', () => {
  const fileText = 'MIT License\n\nCopyright (c) 2020 Example\n\nPermission is\nhereby granted.\n';

  expect(parseLicenceFile(fileText)).toEqual({
    copyright: 'Copyright (c) 2020 Example',
    terms: 'MIT License\n\nPermission is hereby granted.',
  });
});
