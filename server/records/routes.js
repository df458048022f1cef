export default async function recordsRoutes() {}
