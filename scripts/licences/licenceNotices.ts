import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenceNotices, PackageNotice } from '../../src/domain/licenceNotices';
import { type InstalledPackage, listShippedPackages } from './shippedPackages';

const FONT_LICENCE_FILE_NAME = 'LICENSE_FONT';
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright:? (\(c\)|©|\d{4}).*$/gim;

/** Separates the copyright lines from the terms, so that packages can share one copy of the terms. */
export function parseLicenceFile(fileText: string): { copyright: string; terms: string } {
  const copyrightLines = fileText.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const paragraphs = fileText
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return {
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    terms: paragraphs.join('\n\n'),
  };
}

function readLicenceFile({
  directory,
}: InstalledPackage): { text: string; isFont: boolean } | null {
  const fileNames = readdirSync(directory).filter((name) => /^licen[sc]e/i.test(name));
  const isFont = fileNames.includes(FONT_LICENCE_FILE_NAME);
  const fileName = isFont ? FONT_LICENCE_FILE_NAME : fileNames[0];
  return fileName ? { text: readFileSync(path.join(directory, fileName), 'utf8'), isFont } : null;
}

function getAuthorName({ manifest: { author } }: InstalledPackage): string {
  return (typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name) ?? '';
}

/** Formats "@expo-google-fonts/zen-kaku-gothic-new" as "Zen Kaku Gothic New". */
function formatFontName(packageName: string): string {
  const words = path.basename(packageName).split('-');
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

export function collectLicenceNotices(projectDirectory: string): LicenceNotices {
  const terms: string[] = [];
  const noticesByName = new Map<string, PackageNotice>();

  for (const installedPackage of listShippedPackages(projectDirectory)) {
    const { name, license = '' } = installedPackage.manifest;
    if (noticesByName.has(name)) continue;
    const file = readLicenceFile(installedPackage);
    const parsed = file && parseLicenceFile(file.text);
    if (parsed && !terms.includes(parsed.terms)) terms.push(parsed.terms);
    noticesByName.set(name, {
      name: file?.isFont ? formatFontName(name) : name,
      isFont: file?.isFont ?? false,
      licence: license,
      copyright: parsed?.copyright ?? getAuthorName(installedPackage),
      termsIndex: parsed && terms.indexOf(parsed.terms),
    });
  }
  return { packages: [...noticesByName.values()], terms };
}
