import { CATALOGS } from '../../i18n/localization';
import type { Direction, RecordStatus } from '../records/record';
import { getWordingKey, indexWordings } from './wordings';

/** Some registers record a void in their status column. */
export type ImportedStatus = RecordStatus | 'voided';

const catalogs = Object.values(CATALOGS);

const STATUS_BY_KEY = indexWordings<ImportedStatus>([
  {
    pending: `pending, new, open, not started, to do, pendiente, nuevo, nueva, abierto, abierta,
      待办, 待办理, 待处理, 未办, 未办理, 未完成`,
    in_progress: `in progress, inprogress, ongoing, processing, in process, under way, underway, en curso,
      en tramite, en proceso, en progreso, 办理中, 处理中, 进行中, 在办`,
    completed: `completed, complete, done, closed, finished, resolved, answered, replied, completado,
      finalizado, terminado, cerrado, resuelto, atendido, contestado, tramitado, concluido,
      concluida, completada, finalizada,
      terminada, cerrada, resuelta, atendida, contestada, tramitada, 已完成, 完成, 已办结, 办结, 已办, 已办理,
      已处理`,
    archived: `archived, filed, archivado, archivada, 已归档, 归档, 已存档, 存档`,
    voided: `void, voided, annulled, anulado, anulada, 作废, 已作废`,
  },
  ...catalogs.map(({ common }) => ({ ...common.statuses, voided: common.voided })),
]);

const DIRECTION_BY_KEY = indexWordings<Direction>([
  {
    in: `in, i, incoming, inward, inbound, received, e, entrada, entradas, entrante, recibido, recibida,
      recibidos, 收文, 收, 来文, 來文`,
    out: `out, o, outgoing, outward, outbound, sent, issued, dispatch, s, salida, salidas, saliente, enviado,
      enviada, enviados, emitido, 发文, 发, 發文`,
  },
  ...catalogs.map(({ common }) => common.directions),
]);

const ANSWER_BY_KEY = indexWordings<'yes' | 'no'>([
  { yes: 'yes, y, true, x, 1, si, 是', no: 'no, false, 0, 否' },
  ...catalogs.map(({ spreadsheets }) => ({ yes: spreadsheets.yes })),
]);

/** A column repeats few values over many rows, and computing a key costs more than a lookup. */
function createLookup<Meaning>(meaningByKey: Map<string, Meaning>) {
  const meaningByText = new Map<string, Meaning>();
  return (text: string): Meaning | undefined => {
    const meaning = meaningByText.get(text) ?? meaningByKey.get(getWordingKey(text));
    if (meaning !== undefined) meaningByText.set(text, meaning);
    return meaning;
  };
}

export const matchStatus = createLookup(STATUS_BY_KEY);
export const matchDirection = createLookup(DIRECTION_BY_KEY);
export const matchAnswer = createLookup(ANSWER_BY_KEY);
