import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { Routes } from './routes.ts';

const STARTING_POINTS: string[] = ['Tabs', 'Pot'] satisfies (keyof Routes)[];

/** Shows a result in place of the forms that led to it, so that going back cannot pay twice. */
export function endFlowWith<Name extends keyof Routes>(
  name: Name,
  params: Routes[Name],
): (state: NavigationState) => NavigationAction {
  return (state) => {
    const kept = state.routes.filter((route) => STARTING_POINTS.includes(route.name));

    return CommonActions.reset({
      ...state,
      index: kept.length,
      routes: [...kept, { key: name, name, params }],
    });
  };
}
