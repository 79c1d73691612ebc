import { useRoute } from '@react-navigation/native';

type Params = ReactNavigation.RootParamList;

export const useParams = <Name extends keyof Params>(): Params[Name] => useRoute().params as Params[Name];
