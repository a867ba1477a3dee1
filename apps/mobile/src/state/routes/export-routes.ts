export type ExportRoutes = { Export: { documentIds: string[] } };
