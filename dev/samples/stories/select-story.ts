import type { SampleLanguage, SampleOptions } from '../model';
import { ARABIC_STORY } from './arabic';
import { DAD_STORY } from './dad';
import { GERMAN_STORY } from './german';
import { LISBON_TRIP } from './lisbon-trip';
import { MIXED_SCRIPTS_STORY } from './mixed-scripts';
import type { Story } from './story';

const STORIES: Record<SampleLanguage, Story> = {
  en: LISBON_TRIP,
  de: GERMAN_STORY,
  ar: ARABIC_STORY,
  mixed: MIXED_SCRIPTS_STORY,
};

export function selectStory({ language, isGroup }: SampleOptions): Story {
  return language === 'en' && !isGroup ? DAD_STORY : STORIES[language];
}
