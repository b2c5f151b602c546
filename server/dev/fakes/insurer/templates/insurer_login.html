<!doctype html>
<html lang="en" style="--brand: {{ brand_color }}">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Log in to {{ insurer.name }}</title>
		<style>
			{% include "insurer_login.css" %}
		</style>
	</head>
	<body>
		<header>
			<svg viewBox="0 0 32 32" aria-hidden="true">
				<rect x="11" y="2" width="10" height="28" rx="5" opacity="0.7" />
				<rect x="2" y="11" width="28" height="10" rx="5" opacity="0.7" />
			</svg>
			{{ insurer.name }}
		</header>
		<main>
			<h1>Member login</h1>
			<p><strong>Forecost</strong> is asking to read your coverage and claims.</p>
			<form method="post">
				{% if is_login_refused %}
				<p class="error" role="alert">That username or password isn’t right. Try again.</p>
				{% endif %}
				<label for="username">Username</label>
				<input
					id="username"
					name="username"
					value="{{ request.form.username }}"
					autocomplete="username"
					autocapitalize="none"
					autocorrect="off"
					required
				/>
				<label for="password">Password</label>
				<input id="password" name="password" type="password" autocomplete="off" required />
				<button class="allow">Log in and allow</button>
				<button class="deny" name="deny" formnovalidate>Don’t allow</button>
			</form>
			<h2>Test members</h2>
			<p>Tap one to fill in the form. The password is <code>{{ password }}</code>.</p>
			<ul>
				{% for member in members %}
				<li>
					<button type="button" value="{{ member.username }}" onclick="fillForm(this.value)">
						<strong>{{ member.username }}</strong>
						<span>{{ member.description }}</span>
					</button>
				</li>
				{% endfor %}
			</ul>
			<footer>{{ insurer.name }} is a fictional insurer, for development only.</footer>
		</main>
		<script>
			function fillForm(username) {
				document.getElementById('username').value = username;
				document.getElementById('password').value = '{{ password }}';
				document.querySelector('form').scrollIntoView({ block: 'center' });
			}
		</script>
	</body>
</html>
