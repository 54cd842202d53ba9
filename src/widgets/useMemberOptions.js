import { useMemo } from 'react';

import { useFormat } from '../localization/useFormat';

/** The family as `[{ value, label }]`, by first name unless two share one. */
export const useMemberOptions = members => {
  const format = useFormat();
  return useMemo(() => {
    const isShared = name => members.filter(each => format.firstName(each) === name).length > 1;
    return (members ?? []).map(member => {
      const name = format.firstName(member);
      return { value: member.id, label: isShared(name) ? format.memberName(member) : name };
    });
  }, [members, format]);
};
