import type { SampleOptions } from './model';

interface SamplePreset {
  id: string;
  title: string;
  description: string;
  options: Partial<SampleOptions>;
}

export const SAMPLE_PRESETS: readonly SamplePreset[] = [
  {
    id: 'android-trip',
    title: 'Lisbon trip',
    description: 'Android group with photos, voice notes and a poll',
    options: { messageCount: 60 },
  },
  {
    id: 'ios-dad',
    title: 'Dad',
    description: 'iPhone one-to-one chat with media',
    options: { platform: 'ios', isGroup: false, messageCount: 60, seed: 2 },
  },
  {
    id: 'web-replies',
    title: 'Lisbon crew',
    description: 'Web export with replies and forwarded messages',
    options: { platform: 'web', groupName: 'Lisbon crew', messageCount: 80, seed: 3 },
  },
  {
    id: 'german',
    title: 'Hüttenwochenende',
    description: 'German Android group',
    options: { language: 'de', messageCount: 40 },
  },
  {
    id: 'arabic',
    title: 'رحلة الإسكندرية',
    description: 'Arabic Android group, right to left',
    options: { language: 'ar', messageCount: 36 },
  },
  {
    id: 'mixed-scripts',
    title: 'Language café ☕',
    description: 'Japanese, Hindi, Hebrew, Korean, Thai and more',
    options: { language: 'mixed', messageCount: 30 },
  },
  {
    id: 'large',
    title: 'Old friends',
    description: '5,000 messages in a text file without media',
    options: { groupName: 'Old friends', messageCount: 5000, container: 'txt', seed: 4 },
  },
];
