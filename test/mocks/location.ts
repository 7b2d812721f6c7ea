export const Accuracy = { Balanced: 3 };

/** What the phone would answer. A prompt turns `status` into `answerToPrompt`. */
export const phone = { servicesOn: true, status: 'undetermined', answerToPrompt: 'denied', coords: undefined };

export const hasServicesEnabledAsync = async () => phone.servicesOn;
export const getForegroundPermissionsAsync = async () => ({ status: phone.status });
export const getLastKnownPositionAsync = async () => null;
export const getCurrentPositionAsync = () =>
  new Promise((resolve) => phone.coords && resolve({ coords: phone.coords }));

export async function requestForegroundPermissionsAsync() {
  if (phone.status === 'undetermined') phone.status = phone.answerToPrompt;
  return getForegroundPermissionsAsync();
}
