export interface PackageNotice {
  name: string;
  isFont: boolean;
  /** The SPDX expression in the package's manifest; empty when it has none. */
  licence: string;
  copyright: string;
  /** An index into `LicenceNotices.terms`; null when the package ships no licence file. */
  termsIndex: number | null;
}

/** The shape of assets/licences.json, which `npm run generate:licences` writes. */
export interface LicenceNotices {
  packages: PackageNotice[];
  terms: string[];
}
