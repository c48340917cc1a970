import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';

import { parseCoordinates } from '../../domain/coordinates/parseCoordinates';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { UserPoint, UserPointFields } from '../../domain/userPoints/userPoint';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserPointActions } from './useUserPointActions';

/** A stored point to edit, or the position of a new point, which is null until the pilot gives one. */
export type UserPointSubject = { readonly userPoint: UserPoint } | { readonly position: LatLon | null };

interface UserPointValues extends Omit<UserPointFields, keyof LatLon> {
  readonly positionText: string;
  /** Kept beside the text, which is rounded, so that saving an unedited position does not move it. */
  readonly readings: readonly LatLon[];
}

export interface UserPointForm extends ReturnType<typeof useFormik<UserPointValues>> {
  /** Null for a new point. */
  readonly userPoint: UserPoint | null;
  /** Null unless the text has exactly one reading. */
  readonly position: LatLon | null;
  changeValues(changes: Partial<UserPointValues>): void;
  setPosition(position: LatLon): void;
  setPositionText(text: string): void;
}

export function useUserPointForm(subject: UserPointSubject, onSaved: () => void): UserPointForm {
  const { t } = useTranslation('userPoints');
  const { formatPosition } = useFormatters();
  const { createUserPoints, updateUserPoint } = useUserPointActions();
  const userPoint = 'userPoint' in subject ? subject.userPoint : null;
  const initialPosition = 'userPoint' in subject ? subject.userPoint : subject.position;

  function validateValues({ name, readings }: UserPointValues): FormikErrors<UserPointValues> {
    return {
      ...(name.trim() === '' && { name: t('form.nameRequired') }),
      ...(readings.length === 0 && { positionText: t('form.positionInvalid') }),
      ...(readings.length > 1 && { positionText: t('form.positionAmbiguous') }),
    };
  }

  function saveValues({ name, readings: [position], isLandingSite, elevationFt, notes }: UserPointValues): void {
    if (!position) return;
    const fields = {
      name: name.trim(),
      lat: position.lat,
      lon: position.lon,
      isLandingSite,
      elevationFt,
      notes: notes.trim(),
    };
    if (userPoint) updateUserPoint(userPoint, fields);
    else createUserPoints([fields]);
    onSaved();
  }

  const formik = useFormik<UserPointValues>({
    initialValues: {
      name: userPoint?.name ?? '',
      positionText: initialPosition ? formatPosition(initialPosition) : '',
      readings: initialPosition ? [initialPosition] : [],
      isLandingSite: userPoint?.isLandingSite ?? false,
      elevationFt: userPoint?.elevationFt ?? null,
      notes: userPoint?.notes ?? '',
    },
    validate: validateValues,
    onSubmit: saveValues,
  });

  const changeValues = (changes: Partial<UserPointValues>): void =>
    void formik.setValues({ ...formik.values, ...changes });
  const { readings } = formik.values;
  return {
    ...formik,
    userPoint,
    position: readings.length === 1 ? (readings[0] ?? null) : null,
    changeValues,
    setPosition: (position) => changeValues({ positionText: formatPosition(position), readings: [position] }),
    setPositionText: (positionText) => changeValues({ positionText, readings: parseCoordinates(positionText) }),
  };
}
