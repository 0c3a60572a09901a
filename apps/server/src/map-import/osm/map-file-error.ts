import { OperatorError } from '../../common/operator-error.ts';

export class MapFileError extends OperatorError {
  constructor(file: string, reason: string) {
    super(`Cannot import ${file}: ${reason}.`);
  }
}
