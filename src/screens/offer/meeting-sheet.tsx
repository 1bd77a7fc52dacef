import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferView } from '@/api';
import { Sheet } from '@/components/sheet';

import { MeetingCandidates } from './meeting-candidates';
import { MeetingForm } from './meeting-form';

interface MeetingSheetProps {
  offer: OfferView;
  visible: boolean;
  onClose: () => void;
}

/** The meeting picker, and the sheet that requests the verification of a store that it lacks. */
export function MeetingSheet({ offer, visible, onClose }: MeetingSheetProps) {
  const { t } = useTranslation('trades');
  const [isRequestingPlace, setIsRequestingPlace] = useState(false);
  const closeRequestSheet = () => setIsRequestingPlace(false);

  function openRequestSheet() {
    onClose();
    setIsRequestingPlace(true);
  }

  return (
    <>
      <Sheet visible={visible} title={t('meeting.title')} onClose={onClose}>
        <MeetingForm offer={offer} onDone={onClose} onRequestPlace={openRequestSheet} />
      </Sheet>
      <Sheet
        fullHeight
        visible={isRequestingPlace}
        title={t('meetingRequest.title')}
        onClose={closeRequestSheet}
      >
        <MeetingCandidates onClose={closeRequestSheet} />
      </Sheet>
    </>
  );
}
