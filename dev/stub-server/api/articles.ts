export function getArticles(): unknown[] {
  return [];
}
