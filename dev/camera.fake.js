import { useEffect, useImperativeHandle, useState } from 'react';
import { Image } from 'react-native';

const createPlaceholderJpeg = index =>
  Uint8Array.of(0xff, 0xd8, index % 256, 0xff, 0xd9);

/** `renderScene(index)` returns the JPEG bytes of the scene in front of the lens. */
export function createFakeCamera({
  files,
  renderScene = createPlaceholderJpeg,
}) {
  let isPresent = true;
  let isFailing = false;
  let captureCount = 0;

  const createSceneFile = () =>
    files.controls.addCacheFile('capture.jpg', renderScene(captureCount));

  function CameraView({ ref, onReady, style }) {
    const [sceneUri, setSceneUri] = useState(createSceneFile);

    useEffect(() => {
      onReady();
    }, [onReady]);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (isFailing) {
          throw new Error('capturePhotoToFile failed');
        }
        const photoUri = createSceneFile();
        captureCount += 1;
        setSceneUri(createSceneFile());
        return photoUri;
      },
    }));

    return (
      <Image
        source={{ uri: files.getUri(sceneUri) }}
        resizeMode="contain"
        style={style}
      />
    );
  }

  return {
    CameraView,
    hasCamera: async () => isPresent,
    controls: {
      setPresent(value) {
        isPresent = value;
      },
      setFailing(value) {
        isFailing = value;
      },
    },
  };
}
