import { assertFileFits } from '../../src/utils/limitChecks';

const element = (tag, properties) =>
  Object.assign(document.createElement(tag), properties);

const chooseFile = () =>
  new Promise(resolve => {
    const input = element('input', { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0]);
    };
    document.body.append(input);
    input.click();
  });

/** The Files service as a file input and a download. */
const browserFiles = {
  async open() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    assertFileFits(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    element('a', { href, download: name }).click();
    URL.revokeObjectURL(href);
    return { name };
  },
};

export default browserFiles;
