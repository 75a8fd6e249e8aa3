Feature: Editing the selection

  Background:
    Given a new project with a selected wall along the x axis

  Scenario: A pinned wall does not move
    When I pin it
    And I move it 2000 mm north
    Then I see "This would change a pinned element. Unpin it first."
    And the 3D view shows it 0 mm north of the x axis

  Scenario: An unpinned wall moves
    When I pin it
    And I unpin it
    And I move it 2000 mm north
    Then the 3D view shows it 2000 mm north of the x axis

  Scenario: A wall is copied to the level above
    When I choose "Copy to levels" from the selection's menu
    And I copy it to "Level 2"
    Then the 3D view shows a height of 6000 mm

  Scenario: The selection is filtered by category
    When I add a door and select everything
    And I switch off "Wall (1)" in the selection's filter
    Then I see the button "Filter the selection (1)"

  Scenario: The view counts its hidden elements
    When I choose "Hide" from the selection's menu
    Then I see the button "Show hidden (1)"
