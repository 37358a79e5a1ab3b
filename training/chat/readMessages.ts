import {readFileSync} from 'node:fs';
import path from 'node:path';
import {gradeSchema} from '@pintoku/common';
import {z} from 'zod';
import {LABELS} from '../../Pintoku-Engine/tutor/model/labels';

export const MESSAGE_DIRECTORY = path.join(__dirname, 'messages');

const labelSchema = z.enum(LABELS);

/** Returns the file's sections. `problem` is null for messages that could come with any problem. */
export function readMessages(fileName: string) {
  return readFileSync(path.join(MESSAGE_DIRECTORY, fileName), 'utf8')
    .split(/^#/m)
    .slice(1)
    .map(section => {
      const [header, ...lines] = section.trimEnd().split('\n');
      const [, grade, text] = /^ (\w+) (.+)/.exec(header) ?? [];
      return {
        problem: text ? {text, grade: gradeSchema.parse(grade)} : null,
        messages: lines.flatMap(line => {
          const [label, messages] = line.split(/: (.*)/);
          return messages
            .split(' | ')
            .map(message => ({message, label: labelSchema.parse(label)}));
        }),
      };
    });
}
