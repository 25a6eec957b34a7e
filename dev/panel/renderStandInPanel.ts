import type { StandIns } from '../services/standIns';

const TOGGLE_KEY = 'F9';

/** Adds the stand-ins' switches to the page, outside the app's root. `TOGGLE_KEY` shows and hides them. */
export function renderStandInPanel({
  networkMonitor,
  notificationPermission,
  billingClient,
  artifactIndex,
}: StandIns): void {
  const panel = document.createElement('aside');
  panel.id = 'stand-ins';
  panel.hidden = true;
  panel.append(
    createSwitch('Network', ['online', 'offline'], (value) =>
      networkMonitor.setOnline(value === 'online'),
    ),
    createSwitch('Notification permission', ['undetermined', 'granted', 'denied'], (status) => {
      notificationPermission.status = status;
    }),
    createSwitch('Artifact index', ['found', 'timeout', 'refused'], (outcome) => {
      artifactIndex.outcome = outcome;
    }),
    createSwitch(
      'Billing',
      ['paid', 'pending', 'refused', 'refunded', 'unreachable'],
      (outcome) => {
        billingClient.outcome = outcome;
      },
      billingClient.outcome,
    ),
  );
  document.body.append(panel);
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === TOGGLE_KEY) panel.hidden = !panel.hidden;
    },
    { capture: true },
  );
}

function createSwitch<const Value extends string>(
  name: string,
  values: Value[],
  onChange: (value: Value) => void,
  initialValue = values[0],
): HTMLElement {
  const select = document.createElement('select');
  select.name = name;
  select.append(...values.map((value) => new Option(value)));
  select.value = initialValue;
  select.addEventListener('change', () => onChange(values[select.selectedIndex]));
  const label = document.createElement('label');
  label.append(name, select);
  return label;
}
