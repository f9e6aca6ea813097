// The camera and the files behind a step's or a problem's photo.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, screen, waitFor } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { subjectOfStep } from "../src/data/proof/proofDrafts";
import { takeTaskPhoto } from "../src/device/taskPhoto";
import { SessionContext } from "../src/hooks/SessionContext";
import { useAnswers } from "../src/hooks/useAnswers";
import { useOwnProblems, useProblemDraft } from "../src/hooks/useOwnProblems";
import { backend, network, press, restartApp, startApp, startAsEmployee } from "./setup";
import { runningSession } from "./setup/appProcess";
import { ONE_PIXEL_JPEG } from "./setup/picture";
import { closeApp, fillStorage, runBackgroundTask } from "./setup/system";

jest.mock("expo-image-picker", () => ({
  CameraType: { back: "back" },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const BED = { id: "bed", kind: "photo", label: "Bed" };
const saveAsync = jest.fn();
const state = () => runningSession().state.getState();

const useReport = () => ({ ...useProblemDraft(), ...useOwnProblems() });

function shoot() {
  disk.set("cache/camera.jpg", Buffer.from("with its place"));
  return { assets: [{ uri: "cache/camera.jpg" }] };
}

beforeEach(() => {
  disk.clear();
  ImagePicker.launchCameraAsync.mockImplementation(async () => shoot());
  saveAsync.mockImplementation(async () => {
    disk.set("cache/saved.jpg", Buffer.from(ONE_PIXEL_JPEG, "base64"));
    return { uri: "cache/saved.jpg", base64: ONE_PIXEL_JPEG };
  });
  const release = () => undefined;
  const renderAsync = async () => ({ saveAsync, release });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release });
});

/** Runs a hook in place of the app's screens, for a task with one photo to take. */
async function startWithHook(useHook) {
  const { manager, tasks } = await startAsEmployee({ steps: [BED] });
  await screen.unmount();
  const signedIn = state();
  const wrapper = ({ children }) => <SessionContext value={signedIn}>{children}</SessionContext>;
  const { result } = await renderHook(() => useHook(tasks[0]), { wrapper });
  return { manager, task: tasks[0], hook: result };
}

test("a picture comes whole from the back camera, and is made smaller until it fits", async () => {
  const tooLarge = { uri: "cache/saved.jpg", base64: Buffer.alloc(500_001).toString("base64") };
  saveAsync.mockResolvedValueOnce(tooLarge).mockResolvedValueOnce(tooLarge);
  const { jpeg } = await takeTaskPhoto();

  expect(Buffer.from(jpeg).toString("base64")).toBe(ONE_PIXEL_JPEG);
  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith({
    mediaTypes: "images",
    cameraType: "back",
  });
  expect(ImageManipulator.manipulate.mock.calls.slice(-3).map(([, most]) => most)).toEqual(
    [1600, 1600, 1200].map((side) => ({ maxWidth: side, maxHeight: side })),
  );
  expect(disk.size).toBe(0);
});

test("a denial, a cancel and full storage each leave the step unanswered", async () => {
  const { hook } = await startWithHook(useAnswers);
  async function take() {
    await act(() => hook.current.takePhoto(BED));
    return hook.current.camera;
  }

  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await take()).toMatchObject({ stepId: "bed", isDenied: true });
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await take()).toMatchObject({ isDenied: false, isBusy: false, error: undefined });
  fillStorage();
  expect((await take()).error).toMatch(/Free some space/);
  expect([hook.current.missing, disk.size]).toEqual(["answer", 0]);
});

test("a problem's photo waits in the document folder, and the background task sends it", async () => {
  const { manager, hook } = await startWithHook(useReport);
  network.setAirplaneMode(true);
  await act(() => hook.current.report());
  expect(hook.current.fieldError).toBe("Say what is wrong, or take a photo");
  await act(() => hook.current.takePhoto());
  const { photoIds } = hook.current;
  await act(() => hook.current.report());
  expect(hook.current.problems).toMatchObject([{ photoIds, unsent: { kind: "problem" } }]);
  expect([...disk.keys()]).toEqual([`documents/photos/${photoIds[0]}.jpg`]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toContain(ONE_PIXEL_JPEG.slice(0, 20));

  await closeApp();
  await startApp();
  await press(/1 waiting.*1 photo waiting/);
  await screen.findByText(/Problem report.*: 1 photo/);
  await closeApp();
  network.setAirplaneMode(false);
  await runBackgroundTask();

  expect(network.log).toContain(`PUT /task-photos/${photoIds[0]} 204`);
  expect((await backend.ok(manager, "GET /problems")).problems).toMatchObject([{ photoIds }]);
  await waitFor(() => expect(disk.size).toBe(0));
});

test("a picture taken while Android ended the app lands on its step, and not on her profile", async () => {
  const { tasks } = await startAsEmployee({ steps: [BED] });
  const subject = subjectOfStep(tasks[0], BED);
  await new Promise((opened) => state().account.camera.take(subject, () => new Promise(opened)));
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(shoot());
  await restartApp();

  await screen.findByText("Your photo was added to its step.");
  const { photoId } = state().account.proofDrafts.read(subject);
  expect([...disk.keys()]).toEqual([`documents/photos/${photoId}.jpg`]);
  expect(network.log.join()).not.toContain("PUT /me/photo");
});
