import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

/** Labelled as a PDF whatever it was picked as, so that the frame can never show it as a page. */
const openAsPdf = async uri => {
  const blob = await (await fetch(uri)).blob();
  return URL.createObjectURL(new Blob([blob], { type: 'application/pdf' }));
};

/** The browser's own viewer. */
export const Pdf = ({ uri, label, onError, style }) => {
  const [url, setUrl] = useState(null);
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    openAsPdf(uri).then(
      opened => isCurrent && setUrl(opened),
      error => isCurrent && reportError(error)
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <View style={style}>
      {url && <iframe className="stand-in-fill" title={label} src={`${url}#toolbar=0&view=FitH`} />}
    </View>
  );
};
