export interface FontPackage {
  /** The name below `@fontsource/`. */
  packageName: string;
  /** The names of the package's stylesheets to take faces from. */
  stylesheets: string[];
  /** Selects slices by the subset name in their file names. */
  subsetPattern: RegExp;
}

const ANY_SUBSET = /./;
const NUMBERED_SUBSET = /^\d+$/;

const SCRIPTS = [
  ...['arabic', 'hebrew', 'thai'],
  ...['devanagari', 'bengali', 'gujarati', 'gurmukhi', 'kannada', 'malayalam', 'oriya', 'tamil', 'telugu'],
];

export const EMOJI_PACKAGE: FontPackage = {
  packageName: 'noto-color-emoji',
  stylesheets: ['400'],
  subsetPattern: NUMBERED_SUBSET,
};

export const TEXT_PACKAGES: FontPackage[] = [
  { packageName: 'inter', stylesheets: ['400', '600', '400-italic'], subsetPattern: ANY_SUBSET },
  { packageName: 'source-serif-4', stylesheets: ['400', '600', '400-italic'], subsetPattern: ANY_SUBSET },
  { packageName: 'noto-sans-mono', stylesheets: ['400'], subsetPattern: ANY_SUBSET },
  ...SCRIPTS.map((script) => ({
    packageName: `noto-sans-${script}`,
    stylesheets: ['400', '600'],
    subsetPattern: new RegExp(`^${script}$`),
  })),
  // A second weight would add 9 MB to the app.
  ...['sc', 'tc', 'jp', 'kr'].map((region) => ({
    packageName: `noto-sans-${region}`,
    stylesheets: ['400'],
    subsetPattern: NUMBERED_SUBSET,
  })),
];
