export const gpx = {
  title: 'Import GPX',
  intro: {
    title: 'Bring your runs with you',
    message:
      'Export a ride from your watch or another app as a GPX file. Dropline finds each descent and shows you before saving anything.',
  },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: { title: 'Finding your runs', message: 'You’ll choose which ones to save.' },
  percent: '{{value}}%',
  found_one: 'Found {{count, number}} run',
  found_other: 'Found {{count, number}} runs',
  methods: {
    descents: 'One run per descent, without the lifts.',
    stops: 'This file has no elevation, so it’s split at each stop. Untick any lift rides.',
    wholeTrack: 'There’s no descent in this file, so here’s the whole track.',
    restored: 'This is a Dropline export. Runs come back exactly as they were.',
  },
  selectedCount: '{{selected, number}} of {{total, number}} selected',
  selectAll: 'Select all',
  selectNone: 'Select none',
  duplicates_one: 'You already have {{count, number}} of them, so it’s left out.',
  duplicates_other: 'You already have {{count, number}} of them, so they’re left out.',
  save_zero: 'Select a run to import',
  save_one: 'Import {{count, number}} run',
  save_other: 'Import {{count, number}} runs',
  saved_one: 'Imported {{count, number}} run.',
  saved_other: 'Imported {{count, number}} runs.',
  saveFailed: 'Couldn’t save, so nothing was imported. Check your phone’s free storage.',
  alreadyImported: {
    title: 'Nothing new in this file',
    message_one: 'You already have its run on this phone.',
    message_other: 'You already have its {{count, number}} runs on this phone.',
    showRuns: 'Show my runs',
  },
  problems: {
    tooLarge: {
      title: 'This file is too large',
      message: 'It’s {{sizeMb}} MB and the limit is {{limitMb}} MB. Export fewer days at a time.',
    },
    unreadable: {
      title: 'Couldn’t open this file',
      message: 'Check that it’s downloaded to this phone, and that it’s a GPX file saved as UTF-8.',
    },
    empty: { title: 'This file is empty', message: 'Export or download it again.' },
    notText: {
      title: 'This isn’t GPX text',
      message: 'It may be a FIT or ZIP file, or saved as UTF-16. Export the ride as GPX in UTF-8.',
    },
    notGpx: {
      title: 'This isn’t a GPX file',
      message: 'Export the ride from the other app again, and choose GPX as the format.',
    },
    truncated: {
      title: 'This file is cut off',
      message: 'It stops part of the way through. Export or download it again.',
    },
    malformed: {
      title: 'This file is damaged',
      message: 'Line {{line}} isn’t valid GPX. Export or download the file again.',
    },
    invalidTime: {
      title: 'Couldn’t read a time',
      message: 'Line {{line}} has “{{value}}”. GPX times look like 2026-06-13T07:12:00Z.',
    },
    invalidCoordinate: {
      title: 'Couldn’t read a position',
      message: 'Line {{line}} has “{{value}}”. GPX positions are decimal degrees, like 46.475.',
    },
    noPoints: {
      title: 'There’s no track in this file',
      message: 'It has no recorded positions. Export a ride that you recorded with GPS.',
    },
    waypointsOnly: {
      title: 'This file has only waypoints',
      message: 'It marks places but has no recorded ride. Export the activity or track instead.',
    },
    noTimes: {
      title: 'This route has no times',
      message: 'Without times there’s no speed. Export the recorded activity, not a planned route.',
    },
    noMovement: {
      title: 'Not enough riding in this file',
      message: 'Its track is too short, barely moves, or has points over a minute apart.',
    },
  },
  export: {
    title: 'Export all runs',
    description: 'As GPX, for a backup or another app',
    noRuns: 'There are no runs to export yet.',
    failed: 'Couldn’t export. Check your phone’s free storage and try again.',
    parts: 'Your runs fill {{total}} files. Keep them all for a full backup.',
    sharePart: 'Share file {{number}} of {{total}}',
  },
} as const;
