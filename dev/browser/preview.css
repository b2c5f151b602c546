/* A phone draws no focus ring. The app's fields show focus with their own border. */
input:focus {
	outline: none;
}
