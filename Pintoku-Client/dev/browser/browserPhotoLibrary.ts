import {Asset} from 'expo-asset';
import type {PhotoLibrary} from '../../services/photoLibrary/PhotoLibrary';
import {SAMPLE_PHOTOS} from '../samplePhotos';
import {createElement} from './createElement';

/** A picker that offers a file from the computer and the sample workbook photos. */
export const browserPhotoLibrary: PhotoLibrary = {
  pickPhoto: () =>
    new Promise(resolve => {
      const closePicker = (uri: string | null) => {
        dialog.remove();
        resolve(uri);
      };
      const fileInput = createElement('input', {
        type: 'file',
        accept: 'image/*',
        hidden: true,
        onchange: () => closePicker(URL.createObjectURL(fileInput.files![0])),
      });
      const sampleButtons = SAMPLE_PHOTOS.map(({label, source}) => {
        const {uri} = Asset.fromModule(source);
        return createElement(
          'button',
          {onclick: () => closePicker(uri)},
          createElement('img', {src: uri, alt: ''}),
          label,
        );
      });
      const dialog = createElement(
        'dialog',
        {
          className: 'system',
          ariaLabel: '写真ライブラリ',
          onclose: () => closePicker(null),
        },
        fileInput,
        createElement(
          'button',
          {onclick: () => fileInput.click()},
          'ファイルを選ぶ (Choose a file)',
        ),
        createElement('h2', {}, 'サンプル写真 (Samples)'),
        ...sampleButtons,
        createElement(
          'button',
          {onclick: () => closePicker(null)},
          'キャンセル (Cancel)',
        ),
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};
