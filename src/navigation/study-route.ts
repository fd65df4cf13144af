import type { NavigatorScreenParams } from '@react-navigation/native';

import type { StudyRoutes } from '@/types/navigation';
import type { Route } from '@/types/reading';

/** The way from any tab to a screen of Study, which is reused if it is still open. */
export function studyRoute<Name extends keyof StudyRoutes>(
  screen: Name,
  params: StudyRoutes[Name],
): Route {
  const inStudy = { screen, params, pop: true } as NavigatorScreenParams<StudyRoutes>;
  return ['Tabs', { screen: 'Study', params: inStudy }];
}
