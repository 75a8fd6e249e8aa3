Feature: Pinning a column

  Background:
    Given a new project with a selected column at the origin
    And I pin it

  Scenario: A pinned column does not move
    When I move it 2000 mm north
    Then I see "This would change a pinned element. Unpin it first."
    And the 3D view shows it 0 mm north of the x axis

  Scenario: An unpinned column moves
    When I unpin it
    And I move it 2000 mm north
    Then the 3D view shows it 2000 mm north of the x axis
