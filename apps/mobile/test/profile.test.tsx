import { screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";

import { backend, completeTask, network, press, restartApp, startAsEmployee } from "./setup";
import { ONE_PIXEL_JPEG } from "./setup/picture";

jest.mock("expo-image-picker", () => ({
  CameraType: { front: "front" },
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: async () => null,
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const LAUNCHERS = {
  "Take photo": ImagePicker.launchCameraAsync,
  "Choose from gallery": ImagePicker.launchImageLibraryAsync,
};
const askForCamera = ImagePicker.requestCameraPermissionsAsync;

/** The next pick gives a picture of this upright size. Gives the steps that are then applied. */
function offerPicture(source: string, width: number, height: number) {
  const launch = LAUNCHERS[source];
  askForCamera.mockResolvedValue({ granted: true });
  // The picker reports the sides as they are stored, here on their side.
  launch.mockResolvedValue({ assets: [{ uri: "file:///picked", width: height, height: width }] });
  const steps = [];
  const noting = (result) => (step) => steps.push(step) && result();
  const release = () => undefined;
  const saveAsync = noting(async () => ({ base64: ONE_PIXEL_JPEG }));
  const context = {
    crop: noting(() => context),
    resize: noting(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release }),
    release,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return steps;
}

beforeEach(() => jest.clearAllMocks());

test("acceptance check 9: Photo", async () => {
  const explanation = /isn't allowed to use the camera/;
  const launch = ImagePicker.launchCameraAsync;
  askForCamera.mockResolvedValue({ granted: false });
  await startAsEmployee();
  await press("Profile", "tab");

  await press("Take photo");

  await screen.findByText(explanation);
  expect(launch).not.toHaveBeenCalled();
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  askForCamera.mockResolvedValue({ granted: true });
  launch.mockResolvedValue({ canceled: true, assets: null });
  await press("Take photo");
  await waitFor(() => expect(launch).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByText(explanation)).toBeNull());
});

test("someone who refuses every permission can still choose a photo from the gallery", async () => {
  offerPicture("Choose from gallery", 64, 64);
  const questions = [askForCamera, ImagePicker.requestMediaLibraryPermissionsAsync];
  for (const ask of questions) ask.mockResolvedValue({ granted: false });
  await startAsEmployee();
  await press("Profile", "tab");

  await press("Choose from gallery");

  await screen.findByLabelText("Photo of Ana");
  for (const ask of questions) expect(ask).not.toHaveBeenCalled();
});

test("up to Android 9, refusing the camera its storage is explained as a denial too", async () => {
  askForCamera.mockResolvedValue({ granted: true });
  const refusal = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(refusal);
  await startAsEmployee();
  await press("Profile", "tab");

  await press("Take photo");

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("a picture is cropped to its middle square, sent as a 512 px JPEG and kept", async () => {
  const { ana } = await startAsEmployee();
  await press("Profile", "tab");
  const uploads = () => network.log.filter((line) => line === "PUT /me/photo 200");
  const cases = [
    ["Take photo", 3024, 4032, { originX: 0, originY: 504, width: 3024, height: 3024 }],
    ["Choose from gallery", 1001, 300, { originX: 350, originY: 0, width: 300, height: 300 }],
    ["Choose from gallery", 64, 64, { originX: 0, originY: 0, width: 64, height: 64 }],
  ];

  for (const [done, [source, width, height, crop]] of cases.entries()) {
    const steps = offerPicture(source, width, height);
    await press(source);
    await waitFor(() => expect(uploads()).toHaveLength(done + 1));
    await screen.findByRole("button", { name: source, disabled: false });
    expect(steps).toEqual([
      crop,
      { width: 512, height: 512 },
      { format: "jpeg", compress: 0.85, base64: true },
    ]);
  }
  expect((await backend.ok(ana, "GET /me")).user.photoUrl).toMatch(/^\/photos\//);

  network.setAirplaneMode(true);
  await restartApp();
  await press("Profile", "tab");
  const photo = await screen.findByLabelText("Photo of Ana");
  expect(photo.props.source.uri).toBe(`data:image/jpeg;base64,${ONE_PIXEL_JPEG}`);
});

test("acceptance check 10: Badge", async () => {
  await startAsEmployee({});
  await press("Profile", "tab");
  expect(await screen.findAllByText("Locked")).toHaveLength(5);

  await press("Week", "tab");
  await completeTask("Clean room 101");
  await press("Back");
  await press("Profile", "tab");

  await screen.findByText("Earned 6 Jan");
  expect(screen.getAllByRole("listitem")[0]).toHaveTextContent(/^First task.*Earned 6 Jan$/);
  expect(screen.getAllByText("Locked")).toHaveLength(4);
});
