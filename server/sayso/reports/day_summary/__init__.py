"""The figures of the Share Day image. It is made to be published, so it holds no money."""
