import type { MainParamList, OnboardingParamList } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList, OnboardingParamList {}
  }
}
