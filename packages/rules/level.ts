export const POINTS_PER_LEVEL = 250;

export const levelFor = (totalPoints: number) => ({
  level: Math.floor(totalPoints / POINTS_PER_LEVEL) + 1,
  levelProgress: totalPoints % POINTS_PER_LEVEL,
});
