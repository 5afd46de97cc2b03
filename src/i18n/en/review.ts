export const review = {
  title: 'Review',
  approve: 'Approve',
  leaveOut: 'Leave out',
  skip: 'Skip',
  readAgain: 'Show the new version',
  counter: '%{position} of %{total}',
  showGrid: 'Many at once',
  showCards: 'One at a time',
  keys: '← leave out · → approve · S skip · Z undo',
  together: 'Reviewing with %{names}',
  toCapsule: 'Go to the capsule',
  undone: 'Decision taken back',
  done: {
    approved: {
      one: '%{count} memory approved',
      other: '%{count} memories approved',
    },
    left_out: {
      one: '%{count} memory left out',
      other: '%{count} memories left out',
    },
  },
  changed: {
    approved: '%{name} already approved this memory.',
    left_out: '%{name} already left this memory out.',
    pending: 'This memory is waiting for review again.',
    edited: '%{name} has just edited this memory.',
    deleted: '%{name} deleted this memory.',
    faded: 'This memory has just faded. You can still approve it under Left out.',
    unreadable: "This memory can't be decrypted, so it can't be approved.",
  },
  notApplied: 'Your choice was not applied.',
  untouched: {
    one: '%{count} memory was not changed',
    other: '%{count} memories were not changed',
  },
  andMore: 'and %{count} more',
  finished: {
    title: 'Nothing left to review',
    message: 'New memories will appear here. When everyone has added theirs, seal the capsule.',
  },
  tabs: {
    label: 'Review state',
    pending: 'Pending',
    approved: 'Approved',
    left_out: 'Left out',
  },
  empty: {
    approved: 'Nothing is approved yet',
    left_out: 'Nothing is left out',
    hint: 'Until you seal the capsule, you can change any decision here.',
  },
  filter: {
    person: 'Filter by person',
    kind: 'Filter by kind',
    everyone: 'Everyone',
    everything: 'All kinds',
    count: {
      one: '%{count} memory',
      other: '%{count} memories',
    },
    none: 'Nothing matches these filters',
    clear: 'Clear filters',
  },
  select: {
    tile: 'Select: %{memory}',
    all: 'Select all %{count}',
    count: {
      one: '%{count} selected',
      other: '%{count} selected',
    },
    clear: 'Clear the selection',
    approve: 'Approve %{count}',
    leaveOut: 'Leave out %{count}',
    approveFrom: {
      one: 'Approve this one from %{name}',
      other: 'Approve these %{count} from %{name}',
    },
  },
  twins: {
    title: 'Identical photos',
    found: {
      one: '%{count} photo was added more than once',
      other: '%{count} photos were added more than once',
    },
    copies: '%{count} identical copies',
    hint: 'Tap the copy to keep. The others are left out.',
    alsoFrom: 'Same photo from %{names}',
    alreadyApproved: 'The copy from %{name} is already approved',
    keepOne: 'Keep one',
    keepEach: 'Keep one of each',
  },
  seal: {
    action: 'Seal capsule',
    pending: {
      one: '%{count} memory to review',
      other: '%{count} memories to review',
    },
    title: 'Seal this capsule?',
    kept: {
      one: '%{count} memory is kept.',
      other: '%{count} memories are kept.',
    },
    leftOut: {
      one: '%{count} is left out.',
      other: '%{count} are left out.',
    },
    uploading: {
      one: '%{count} upload is still under way and will not get in.',
      other: '%{count} uploads are still under way and will not get in.',
    },
    noUploads: 'No upload is under way.',
    warning:
      "Nobody can see, add or change anything until it opens on %{date}. This can't be undone.",
    confirm: 'Seal',
    done: 'Capsule sealed',
  },
};
