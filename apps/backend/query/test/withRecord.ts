/**
 * Tasks as a test has followed them through the answers, with what changes did beside their own
 * tasks: the misses that stayed behind, and since when the bonus counts each task.
 */
export async function withRecord(api, manager, followed) {
  const rows = await api.rows(`
    select id, handed_on_as is not null as "isMiss", bonus_terms ->> 'owedSince' as "owedSince"
    from tasks where company_id = '${manager.company.id}'`);
  const misses = await Promise.all(
    rows.filter((row) => row.isMiss).map(({ id }) => api.ok(manager, `GET /tasks/${id}`)),
  );
  return [...followed, ...misses].map((task) => ({
    ...task,
    owedSince: rows.find(({ id }) => id === task.id).owedSince,
  }));
}
