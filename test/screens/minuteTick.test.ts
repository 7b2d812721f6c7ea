import { phoneUser } from '../acceptance/phoneUser';

test('the minute tick redraws time labels, and no picture or marker', async () => {
  const user = phoneUser();
  try {
    await user.launch();
    // Each of these is called whenever its picture or marker renders.
    const pictures = jest.spyOn(require('@components/event/picture/cropLayout'), 'cropLayout');
    const markers = jest.spyOn(require('@lib/map/marker'), 'spokenMarker');

    function tickAnHourOn() {
      pictures.mockClear();
      markers.mockClear();
      standIns.setClock(standIns.now() + 3_600_000);
      require('@testing-library/react-native/pure').act(require('@stores/clock').tick);
      expect([pictures.mock.calls.length, markers.mock.calls.length]).toEqual([0, 0]);
    }

    await user.tap('Earthquake');
    expect(markers).toHaveBeenCalled();
    tickAnHourOn();

    await user.tap('Explore');
    await user.see('Trending');
    expect(pictures).toHaveBeenCalled();
    const rows = await user.labelsOf('event-row');
    tickAnHourOn();
    expect(await user.labelsOf('event-row')).not.toEqual(rows);
  } finally {
    user.quit();
  }
});
