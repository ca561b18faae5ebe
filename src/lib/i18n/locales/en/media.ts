export const media = {
  addPhoto: 'Add a photo',
  addPhotos: 'Add photos',
  takePhoto: 'Take a photo',
  chooseFromGallery: 'Choose from gallery',
  pickerFailed: "Couldn't get the photo. Try again.",
  unreadable: "Couldn't open that photo. Try another one.",
  tooMany: "There's only room for {{maxCount}}, so the rest weren't added.",
  camera: {
    denied: 'Basta needs the camera to take a photo. Allow it, or choose from your gallery.',
    blockedTitle: 'Allow camera access',
    blockedMessage:
      'Camera access is off for Basta. Turn it on in Settings, or choose a photo from your gallery.',
    openSettings: 'Open Settings',
  },
  errors: {
    image_unsupported: "That file isn't a photo we can use. Choose a JPEG, PNG or WebP.",
    image_corrupt: 'That photo is damaged. Try another one.',
    image_too_many_pixels: 'That photo is larger than 50 megapixels. Choose a smaller one.',
    upload_limit_reached: "You've reached today's limit of 300 photos. Try again tomorrow.",
    upload_not_found: 'That photo is no longer available. Add it again.',
  },
};
