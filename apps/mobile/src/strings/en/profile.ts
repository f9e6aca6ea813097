export const profile = {
  title: "Profile",
  photoOf: "Photo of {{name}}",
  source: { camera: "Take photo", gallery: "Choose from gallery" },
  cameraDenied:
    "Shiftpoints isn't allowed to use the camera. Allow it in settings to take your profile photo.",
  notPicked: {
    camera: "No photo came from the camera. Try again, or choose one from the gallery.",
    gallery: "That file couldn't be read as a picture. Choose another.",
  },
  photoSaved: "Photo saved",
  openSettings: "Open settings",
  browserSettings: "Tap the icon beside this page's address to change its permissions.",
  totalPoints: "Total points",
  level: "Level {{level}}",
  progress: "{{progress}} / {{size}}",
  toNextLevel: "{{points}} to level {{level}}",
  badges: "Badges",
  badgeCount: "{{earned}} of {{all}}",
  locked: "Locked",
  earned: "Earned {{date}}",
  recent: "Recently completed",
  noRecent: "Tasks that you complete appear here.",
} as const;
