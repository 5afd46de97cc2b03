export const photo = {
  "title": "Add your photos",
  "hint": "Up to %{count} at a time, in full quality. Where they were taken is removed first.",
  "dropHint": "You can also drop or paste photos here.",
  "dropNow": "Drop to add",
  "choose": "Choose photos",
  "chooseMore": "Add more",
  "take": "Take a photo",
  "camera": "Camera",
  "preparing": "Preparing photo %{current} of %{total}",
  "preparingOne": "Preparing your photo",
  "stop": "Stop",
  "keptFirst": {
    "one": "You can add %{limit} photos at a time, so only the first one was kept.",
    "other": "You can add %{limit} photos at a time, so the first %{count} were kept."
  },
  "full": "That’s %{limit} photos, the most for one go. Add these, then choose more.",
  "skipped": {
    "one": "%{count} file could not be added",
    "other": "%{count} files could not be added"
  },
  "dismiss": "Dismiss",
  "fileProblem": "%{name}: %{cause}",
  "pickerFailed": "Your photos could not be opened. Check that the device has free space, then try again.",
  "cameraFailed": "The camera could not be opened. Try again, or choose a photo instead.",
  "shutter": "Take the photo",
  "faults": {
    "empty": "The file is empty. If it is stored in the cloud, download it first.",
    "not_a_photo": "This is not a photo. Choose a JPEG, HEIC, PNG or WebP file.",
    "is_a_video": "This is a video. Add it under Video.",
    "too_many_bytes": "The file is too large. A photo can be up to %{megabytes} MB.",
    "too_many_pixels": "The photo is too large. It can have up to %{megapixels} megapixels.",
    "cut_off": "The file is cut off. Download or copy it again.",
    "damaged": "The file is damaged and can’t be shown.",
    "unsupported": "This device can’t read this kind of picture. Save it as a JPEG first.",
    "cannot_read": "The file could not be read. It may have been moved or deleted."
  }
};
