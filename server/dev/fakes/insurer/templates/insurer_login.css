:root {
	color-scheme: light dark;
	--page: #fff;
	--surface: #f5f4f8;
	--text: #1c1b22;
	--muted: #5c5a68;
	--border: #dcdae4;
	--field-border: #8b8898;
	--accent: var(--brand);
	--error: #a4161a;
	--error-surface: #fdecec;
}
@media (prefers-color-scheme: dark) {
	:root {
		--page: #141318;
		--surface: #211f28;
		--text: #f1f0f5;
		--muted: #aeabbb;
		--border: #383542;
		--accent: color-mix(in srgb, var(--brand) 45%, white);
		--error: #ffb4ab;
		--error-surface: #3d1716;
	}
}
* {
	box-sizing: border-box;
}
body {
	margin: 0;
	background: var(--page);
	color: var(--text);
	font: 16px/1.4 system-ui, sans-serif;
}
header {
	display: flex;
	align-items: center;
	justify-content: center;
	gap: 10px;
	padding: 18px 20px;
	background: var(--brand);
	color: #fff;
	font: 600 21px Georgia, serif;
}
header svg {
	width: 28px;
	fill: #fff;
}
main {
	max-width: 440px;
	margin: auto;
	padding: 24px 20px;
}
h1 {
	margin: 0;
	font: 600 26px Georgia, serif;
}
h2 {
	margin: 16px 0 0;
	padding-top: 20px;
	border-top: 1px solid var(--border);
	font-size: 17px;
}
p {
	margin: 4px 0 16px;
	color: var(--muted);
	font-size: 15px;
}
strong,
code {
	color: var(--text);
}
label {
	display: block;
	margin: 14px 0 6px;
	font-size: 14px;
	font-weight: 600;
}
input,
button {
	width: 100%;
	min-height: 48px;
	border: 0;
	border-radius: 8px;
	background: none;
	color: inherit;
	font: inherit;
}
input {
	padding: 0 14px;
	border: 1px solid var(--field-border);
}
button {
	cursor: pointer;
}
button:active {
	opacity: 0.7;
}
:focus-visible {
	outline: 2px solid var(--accent);
	outline-offset: 1px;
}
.allow {
	margin: 20px 0 4px;
	background: var(--brand);
	color: #fff;
	font-weight: 600;
}
.deny {
	color: var(--accent);
	font-weight: 600;
}
.error {
	padding: 12px 14px;
	border-radius: 8px;
	background: var(--error-surface);
	color: var(--error);
}
ul {
	margin: 0;
	padding: 0;
	border-radius: 8px;
	background: var(--surface);
	list-style: none;
}
li + li {
	border-top: 1px solid var(--border);
}
li button {
	display: grid;
	padding: 10px 14px;
	text-align: left;
}
li strong {
	color: var(--accent);
}
li span,
footer {
	color: var(--muted);
	font-size: 14px;
}
footer {
	margin-top: 20px;
	text-align: center;
}
