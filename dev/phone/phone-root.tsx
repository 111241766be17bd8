import { type ReactElement, useEffect, useState } from 'react';
import { DevSettings } from 'react-native';

import { Root } from '@/root';
import { createDeviceServices } from '@/services/device/device-services';

import { Gallery } from '../gallery/gallery';
import { createMalformedFile, createSampleFiles, type SampleFile } from '../samples/sample-files';

const services = createDeviceServices();

/** Leaves an existing file in place, and reloads so that every screen lists the new files. */
async function addFiles(files: SampleFile[]): Promise<void> {
  for (const { fileName, text } of files) {
    const existingFile = await services.patientStore.getFileInfo(fileName);
    if (existingFile === null) await services.patientStore.writeFile(fileName, text);
  }
  DevSettings.reload();
}

/** The app on the real device adapters, with extra items in the dev menu. */
export function PhoneRoot(): ReactElement {
  const [isGalleryVisible, setIsGalleryVisible] = useState(false);
  useEffect(() => {
    DevSettings.addMenuItem('Add sample patients', () => addFiles(createSampleFiles(Date.now())));
    DevSettings.addMenuItem('Add a malformed file', () =>
      addFiles([createMalformedFile(Date.now())]),
    );
    DevSettings.addMenuItem('Toggle the component gallery', () =>
      setIsGalleryVisible((isVisible) => !isVisible),
    );
  }, []);
  return isGalleryVisible ? <Gallery services={services} /> : <Root services={services} />;
}
