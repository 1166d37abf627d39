import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const COURSE_TABS = ['short', 'extended', 'windMap', 'observations', 'radar'] as const;

export type CourseTab = (typeof COURSE_TABS)[number];

export type MainTabParams = {
  Home: undefined;
  Search: undefined;
  History: undefined;
  Articles: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  MainTabs: NavigatorScreenParams<MainTabParams> | undefined;
  CourseDetail: { courseId: string; tab?: CourseTab };
  MunicipalityDetail: { code: string };
  MunicipalityRadar: { code: string };
  /** Opens the saved round `roundId`, or else a new plan, on `dayStart` when given. */
  RoundForecast: { courseId: string; roundId?: string; dayStart?: number };
  Comparison: undefined;
  Region: { region: string };
  Prefecture: { prefectureCode: number };
  ArticleReader: { articleId: string };
  Licences: undefined;
  NotFound: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends RootStackParams {}
  }
}
