import { rowsToMount } from "../src/components/common/layout/rowsToMount";

const VIEW = 800;

test("a short list is mounted whole, wherever it is scrolled to", () => {
  expect(rowsToMount(Array(20).fill(400), 7000, VIEW)).toEqual({ from: 0, to: 20 });
});

test("a long list mounts every row in view, and few others", () => {
  const heights = Array.from({ length: 500 }, (_, row) => 60 + ((row * 37) % 90));
  const topOf = (row) => heights.slice(0, row).reduce((sum, height) => sum + height, 0);
  for (let scrolled = 0; scrolled < topOf(500) - VIEW; scrolled += 173) {
    const { from, to } = rowsToMount(heights, scrolled, VIEW);
    expect(topOf(from)).toBeLessThanOrEqual(scrolled);
    expect(topOf(to)).toBeGreaterThanOrEqual(scrolled + VIEW);
    expect(to - from).toBeLessThanOrEqual(35);
  }
});
