/** Formats the last four characters of a member ID: "•••• 4821". */
export function maskMemberId(memberIdLast4) {
	return `•••• ${memberIdLast4}`;
}

/** Returns "Member ID •••• 4821", or null if the insurer reported no member ID for the link. */
export function describeMemberId({ memberIdLast4 }) {
	return memberIdLast4 ? `Member ID ${maskMemberId(memberIdLast4)}` : null;
}
