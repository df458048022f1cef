export default async function booksRoutes() {}
