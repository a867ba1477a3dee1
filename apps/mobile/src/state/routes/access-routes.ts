export type AccessRoutes = { Welcome: undefined; Lock: undefined };
