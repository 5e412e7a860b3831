export const record = {
  arm: 'Arm',
  armFailed: 'Couldn’t start GPS. Check that location is on, then try again.',
  finish: 'Finish',
  mode: 'Recording mode',
  modeHints: {
    auto: 'Starts when you roll. Saves when you stop.',
    manual: 'Pauses when you stop. Saves when you tap Finish.',
    allDay: 'Arm once. Every descent becomes its own run.',
  },
  allDay: { title: 'Ride all day', description: 'Saves every descent, skips the lifts' },
  status: { waiting: 'Armed', recording: 'Recording', paused: 'Paused' },
  banner: {
    waiting: 'Armed and waiting',
    recording: 'Recording your run',
    paused: 'Your run is paused',
    interrupted: 'An unfinished run is waiting',
  },
  notification: { title: 'Dropline is armed', body: 'Your runs are recorded with the screen off.' },
  gps: {
    unknown: 'GPS starts when you arm',
    off: 'GPS unavailable',
    searching: 'Finding GPS…',
    ready: 'GPS ready · ±{{accuracy}}',
    weak: 'Weak GPS · ±{{accuracy}}',
    lost: 'No GPS',
  },
  gpsWarnings: {
    weak: 'GPS is too weak to start a run. Move into the open.',
    lost: 'No GPS signal. Move into the open and check that location is on.',
  },
  waiting: {
    title: 'Ready. Start riding.',
    startSpeed: 'Starts at',
    hint: 'Lock your phone and pocket it.',
    skippingClimb: 'Skipping a climb. Still armed.',
  },
  pausedHint: 'Ride on to resume',
  rider: 'Your position',
  writeFailed: 'Couldn’t save your latest points. Free some storage. Earlier points are safe.',
  discard: {
    title: 'Discard this run?',
    message: 'Its route and times are deleted. This can’t be undone.',
    confirm: 'Discard run',
    dismiss: 'Keep it',
  },
  interrupted: {
    title: 'Your last run was interrupted',
    message: 'The phone closed Dropline. We kept the {{distance}} you rode in {{time}}.',
    review: 'Resume review',
  },
  outcomes: {
    tooShort: 'Run too short, not saved.',
    waitingTimedOut: 'No run started for 3 hours, so Dropline disarmed to save battery.',
    noDescent: 'That was a climb, so no run was saved.',
    dayEnded: 'Day ended with no runs.',
  },
  day: {
    end: 'End day',
    title: 'Your day',
    removeHint: 'Caught the drive home? Remove any run that isn’t one.',
    empty: 'No runs are left from this day.',
  },
  disclosure: {
    title: 'Record with your phone in your pocket',
    message:
      'Dropline uses your location in the background to record runs while the screen is locked or the app is closed, only from Arm until you finish. Routes stay on your phone unless you upload them.\n\nNext, choose “Always” or “Allow all the time”.',
    confirm: 'Continue',
    dismiss: 'Not now',
  },
  openSettings: 'Open system settings',
  accessProblems: {
    servicesDisabled: {
      title: 'Location is switched off',
      message: 'Turn on location services to record a run.',
    },
    foregroundDenied: {
      title: 'Dropline can’t see your location',
      message: 'Allow location access to record a run.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'An approximate position can’t measure speed. Turn on precise location.',
    },
    backgroundDenied: {
      title: 'Background location is off',
      message:
        'Set location to “Always” or “Allow all the time”, so that runs record in your pocket.',
    },
  },
  batteryTip: {
    message: 'Battery optimisation can stop a recording in your pocket. Turn it off for Dropline.',
    open: 'Battery settings',
    dismiss: 'Got it',
  },
} as const;
