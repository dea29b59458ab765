export type DrawerRoutes = { Main: undefined };
