import { zodResolver } from '@hookform/resolvers/zod';
import type { AddressInput, Place } from '@marketplace/contract';
import { addressInput } from '@marketplace/contract/schemas/addresses';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { type ApiError, request } from '@/lib/api';
import type { Point } from '@/lib/location/position';
import { findTowns, inSameArea } from '@/lib/location/towns';
import { t } from '@/lib/text';

const writtenAddress = addressInput.omit({ lat: true, lng: true, approximate: true });
type WrittenAddress = z.output<typeof writtenAddress>;

/** `city` is the town that the form named when the pin was placed. */
type Pin = Point & { approximate: boolean; city: string };

export interface AddressForm {
  form: UseFormReturn<WrittenAddress>;
  pin: Pin | null;
  pinMoved: boolean;
  /** The towns to choose from, when the typed name does not settle it. */
  namesakes: Place[];
  lookingUp: boolean;
  lookupError: ApiError | null;
  chooseTown: (town: Place) => void;
  placePin: (point: Point, approximate?: boolean) => Promise<void>;
  /** Checks the fields, finds the town of an address typed by hand, and passes on the whole. */
  submit: (save: (address: AddressInput) => void) => void;
}

const centreOf = ({ lat, lng, city }: Place): Pin => ({ lat, lng, city, approximate: true });

function pinOf({ lat, lng, city, approximate }: Partial<AddressInput>): Pin | null {
  if (lat === undefined || lng === undefined) return null;
  return { lat, lng, city: city ?? '', approximate: approximate ?? false };
}

/** `phone` tells which country a town's name most likely belongs to. */
export function useAddressForm(initial: Partial<AddressInput>, phone: string): AddressForm {
  const form = useForm({
    resolver: zodResolver(writtenAddress),
    defaultValues: {
      label: initial.label ?? '',
      line1: initial.line1 ?? '',
      line2: initial.line2 ?? '',
      city: initial.city ?? '',
      postcode: initial.postcode ?? '',
    },
  });
  const [movedPin, setPin] = useState<Pin | null>(null);
  const [namesakes, setNamesakes] = useState<Place[]>([]);
  // A slow lookup must not pull the pin back from where it has been put since.
  const latestPoint = useRef<Point | null>(null);
  const pin = movedPin ?? pinOf(initial);
  const lookup = useMutation({
    mutationFn: (city: string) => findTowns(city, phone, pin ?? undefined),
  });

  function settle(next: Pin): void {
    latestPoint.current = null;
    setPin(next);
    setNamesakes([]);
    form.setValue('city', next.city, { shouldDirty: true, shouldValidate: true });
  }

  async function placePin(point: Point, approximate = false): Promise<void> {
    latestPoint.current = point;
    setPin({ ...point, approximate, city: form.getValues('city') });
    // Without the lookup the pin still stands, and the town can be typed.
    const town = await request('GET /geo/reverse', { query: point }).catch(() => null);
    if (town && latestPoint.current === point) settle({ ...point, approximate, city: town.city });
  }

  function pinFor(city: string, towns: Place[]): Pin | null {
    const near = pin && towns.find((town) => inSameArea(town, pin));
    // An exact pin outranks the place list, unless the name belongs somewhere else entirely.
    if (pin && !pin.approximate && (near || towns.length === 0)) return { ...pin, city };
    const only = near ?? (towns.length === 1 ? towns[0] : undefined);
    return only ? centreOf(only) : null;
  }

  function submit(save: (address: AddressInput) => void): void {
    void form.handleSubmit((written) => {
      const finish = ({ lat, lng, approximate }: Pin): void =>
        save({ ...written, line2: written.line2 || null, lat, lng, approximate });
      if (pin?.city === written.city) return finish(pin);
      lookup.mutate(written.city, {
        onSuccess: ({ named, similar }) => {
          const found = pinFor(written.city, named);
          const towns = [...named, ...similar];
          setNamesakes(found ? [] : towns);
          if (found) return finish(found);
          const message = t(towns.length > 0 ? 'addresses.whichTown' : 'addresses.noTowns');
          form.setError('city', { message }, { shouldFocus: true });
        },
      });
    })();
  }

  return {
    form,
    pin,
    pinMoved: movedPin !== null,
    namesakes,
    lookingUp: lookup.isPending,
    lookupError: lookup.error,
    chooseTown: (town) => settle(centreOf(town)),
    placePin,
    submit,
  };
}
