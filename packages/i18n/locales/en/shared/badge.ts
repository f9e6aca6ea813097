/** By the badge's id. */
export const badge = {
  first_task: {
    name: "First task",
    description: "Your first completed task.",
    rule: "Complete a task.",
  },
  streak_5: {
    name: "Five in a row",
    description: "Five working days in a row with everything done.",
    rule: "Complete every task on five working days in a row.",
  },
  week_100pct: {
    name: "Perfect week",
    description: "A whole week at 100%.",
    rule: "End a week with all of its tasks completed.",
  },
  points_500: {
    name: "500 points",
    description: "500 points earned in all.",
    rule: "Earn 500 points.",
  },
  points_2000: {
    name: "2,000 points",
    description: "2,000 points earned in all.",
    rule: "Earn 2,000 points.",
  },
} as const;
