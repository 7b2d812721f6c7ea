import { useState, type ComponentProps } from 'react';
import { Confirm } from '@components/ui/Confirm';
import { SwitchRow } from '@components/ui/Rows';
import { statusColors } from '@theme/severity';

/** A switch that coast alerts depend on. It asks before going off, and says what is lost for as long as it is. */
export function CoastSwitchRow({ consequence, ...row }: ComponentProps<typeof SwitchRow> & { consequence: string }) {
  const [asking, setAsking] = useState(false);
  const whileOff = !row.value && { detail: 'Off, so its coast alerts have stopped', detailColor: statusColors.caution };
  return (
    <>
      <SwitchRow {...row} {...whileOff} onChange={(on) => (on ? row.onChange(true) : setAsking(true))} />
      {asking && (
        <Confirm
          title="Coast alerts will stop"
          message={consequence}
          action="Switch off"
          onConfirm={() => row.onChange(false)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
