import type { LinkingOptions } from '@react-navigation/native';

import { COURSE_TABS, type RootStackParams } from './routes';

const EPOCH_MS_PATTERN = /^\d{13}$/;

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['kazeyomi://'],
  // The development client opens the app with a link of its own.
  filter: (url) => !url.includes('expo-development-client'),
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'MainTabs',
    screens: {
      MainTabs: {
        screens: {
          Home: '',
          Search: 'search',
          History: 'history',
          Articles: 'articles',
          Settings: 'settings',
        },
      },
      CourseDetail: {
        path: 'course/:courseId',
        parse: { tab: (tab: string) => COURSE_TABS.find((knownTab) => knownTab === tab) },
      },
      MunicipalityDetail: 'municipality/:code',
      MunicipalityRadar: 'municipality/:code/radar',
      RoundForecast: {
        path: 'course/:courseId/round',
        parse: {
          dayStart: (text: string) => (EPOCH_MS_PATTERN.test(text) ? Number(text) : undefined),
        },
      },
      Comparison: 'comparison',
      Region: 'region/:region',
      Prefecture: { path: 'prefecture/:prefectureCode', parse: { prefectureCode: Number } },
      ArticleReader: 'article/:articleId',
      Licences: 'licences',
      NotFound: '*',
    },
  },
};
