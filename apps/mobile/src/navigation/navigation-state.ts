import type { InitialState } from '@react-navigation/native';

/**
 * Removes the parameters of each route that has a nested state. A new container would apply their
 * `screen` again, over that state.
 */
export function removeNestedParams(state: InitialState): InitialState {
  const routes = state.routes.map((route) =>
    route.state === undefined ? route : { ...route, params: undefined },
  );
  return { ...state, routes };
}
