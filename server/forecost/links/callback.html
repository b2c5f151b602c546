<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light dark" />
		<title>Forecost</title>
	</head>
	<body style="margin-top: 40vh; font-family: system-ui, sans-serif; text-align: center">
		<p>Returning to Forecost…</p>
	</body>
</html>
