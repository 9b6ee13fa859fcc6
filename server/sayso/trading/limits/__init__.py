"""The rules that withhold a proposal or refuse its approval. None of them applies to an exit."""
